import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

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

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    exclude:
      /node_modules[\\/](?!react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)[\\/])|\0/,
    sourceMap: false,
    presets: [
      {
        preset: () => ({
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        }),
        rolldown: {
          filter: {
            code: /['"]worklet['"]|use(Animated|Derived|\w+Gesture)\w*\(/,
          },
        },
      },
    ],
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
