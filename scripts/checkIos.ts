import {checkAssetCatalog} from './ios/checkAssetCatalog';
import {checkAutolinking} from './ios/checkAutolinking';
import {checkCodegen} from './ios/checkCodegen';
import {checkLocalizations} from './ios/checkLocalizations';
import {checkPodSources} from './ios/checkPodSources';
import {checkPropertyLists} from './ios/checkPropertyLists';
import {checkSyntax} from './ios/checkSyntax';
import {checkXcodeProject} from './ios/checkXcodeProject';

/** What can be verified without Xcode. Each check throws at its first failure. */
const CHECKS = [
  checkSyntax,
  checkXcodeProject,
  checkPropertyLists,
  checkLocalizations,
  checkAssetCatalog,
  checkPodSources,
  checkAutolinking,
  checkCodegen,
];

for (const check of CHECKS) {
  try {
    check();
    console.log(`PASS ${check.name}`);
  } catch (error) {
    console.error(`FAIL ${check.name}: ${String(error)}`);
    process.exitCode = 1;
  }
}
