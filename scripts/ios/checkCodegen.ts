import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {codegenConfig} from '../../modules/health-kit/package.json';
import {POD_DIRECTORY, readText} from './files';
import {runReactNativeCli} from './runReactNativeCli';

const OUTPUT_DIRECTORY = 'build/codegen';
const HEADER_PATH = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

/** Returns each instance method's return type, selector and parameters on one line. */
function getMethodSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

function checkModule(
  moduleName: string,
  className: string,
  header: string,
): void {
  const source = readText(`${POD_DIRECTORY}/ios/TurboModules/${className}.mm`);

  const specName = new RegExp(
    `@interface ${className} : \\w+ <(\\w+)Spec\\b`,
  ).exec(source)?.[1];
  const protocol = new RegExp(`@protocol ${specName}Spec .*?@end`, 's').exec(
    header,
  )?.[0];
  assert(protocol, `${className} adopts no generated protocol`);

  const spec = readText(`${POD_DIRECTORY}/src/${specName}.ts`);
  assert(
    spec.includes(`'${moduleName}'`) && source.includes(`@"${moduleName}"`),
    `${specName}.ts and ${className} must both use the module name ${moduleName}`,
  );

  const implementedSignatures = getMethodSignatures(source);
  for (const signature of getMethodSignatures(protocol)) {
    assert(
      implementedSignatures.includes(signature),
      `${className} lacks ${signature}`,
    );
  }
}

/** Runs codegen, and compares each Turbo Module with the protocol that is generated for it. */
export function checkCodegen(): void {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  runReactNativeCli([
    'codegen',
    '--platform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);

  const header = readText(HEADER_PATH);
  for (const [moduleName, className] of Object.entries(
    codegenConfig.ios.modulesProvider,
  )) {
    checkModule(moduleName, className, header);
  }
}
