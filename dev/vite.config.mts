import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Connect} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** Libraries ship their browser implementations as `.web.*` files. The app has none. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

const PAGE_PATHS = [
  'dev/panel/index.html',
  'dev/phone/index.html',
  'test/screenshots/index.html',
];

function servePanelAtRoot({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use((request, _response, next) => {
    request.url = request.url?.replace(/^\/(?=\?|$)/, '/dev/panel/');
    next();
  });
}

export default defineConfig({
  // A page is served under its path in the project.
  root: fileURLToPath(new URL('..', import.meta.url)),
  appType: 'mpa',
  clearScreen: false,
  plugins: [
    {
      name: 'panel-at-root',
      configureServer: servePanelAtRoot,
      configurePreviewServer: servePanelAtRoot,
    },
  ],
  server: {host: '127.0.0.1'},

  define: {__DEV__: 'true', global: 'globalThis'},
  oxc: {jsx: {importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },

  // React Native libraries ship JSX in .js files.
  build: {
    minify: false,
    rolldownOptions: {input: PAGE_PATHS, moduleTypes: {'.js': 'jsx'}},
  },
  optimizeDeps: {
    entries: PAGE_PATHS,
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
});
