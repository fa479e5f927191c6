import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** Libraries ship their browser implementations as `.web.*` files. The app has none. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

const homePagePlugin: Plugin = {
  name: 'home-page',
  configureServer({middlewares}) {
    middlewares.use((request, _response, next) => {
      request.url = request.url?.replace(/^\/(?=\?|$)/, '/dev/panel/');
      next();
    });
  },
};

export default defineConfig({
  // Every HTML file of the project is served under its own path.
  root: fileURLToPath(new URL('..', import.meta.url)),
  appType: 'mpa',
  clearScreen: false,
  plugins: [homePagePlugin],
  server: {host: '127.0.0.1'},

  define: {__DEV__: 'true', global: 'globalThis'},
  oxc: {jsx: {importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },

  // A dependency that Vite discovers after startup reloads the page, which would interrupt a test.
  optimizeDeps: {
    entries: ['dev/**/*.html', 'test/screenshots/**/*.html'],
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
});
