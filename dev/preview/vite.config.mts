import { babel } from '@rollup/plugin-babel';
import { defineConfig, type Plugin } from 'vite';

const SERVER_URL = process.env.PUBLIC_URL ?? 'http://127.0.0.1:8000';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// Several React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const proxy = {
  '/api': {
    target: SERVER_URL,
    ws: true,
    rewrite: (path: string) => path.replace(/^\/api/, ''),
  },
};

const DEPENDENCY_WITHOUT_WORKLETS =
  /node_modules[\\/](?!react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)[\\/])/;
const WORKLET_SYNTAX = /['"]worklet['"]|use(Animated|Derived|\w+Gesture)\w*\(/;

function createWorkletsPlugin(): Plugin {
  return babel({
    babelHelpers: 'bundled',
    babelrc: false,
    configFile: false,
    extensions: SOURCE_EXTENSIONS,
    filter: (id, code) =>
      !DEPENDENCY_WITHOUT_WORKLETS.test(id) && WORKLET_SYNTAX.test(code),
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
}

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy,
  };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'app.html', 'oauth.html'].map(
          name => `${import.meta.dirname}/${name}`,
        ),
      },
    },
    server,
    preview: server,
  };
});
