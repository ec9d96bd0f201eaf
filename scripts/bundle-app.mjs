// Metro sends every visitor whatever two lazy chunks share, and all of each library that is imported.
// So the web app that ships is bundled by Rolldown; phones and `npm run dev` stay with Metro.
import { build } from 'rolldown';

/** How the app's source reads on the web, whether it then runs in a browser or on the server. */
export const WEB_SOURCE = {
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  // React Native's libraries are published with their JSX.
  moduleTypes: { '.js': 'jsx', '.png': 'dataurl' },
  tsconfig: false,
  // expo-modules-core imports four types as though they were values.
  shimMissingExports: true,
  // Its index sets up the global `expo`, although its package declares that file free of effects.
  treeshake: { moduleSideEffects: [{ test: /expo-modules-core.src.index/, sideEffects: true }] },
  checks: { shimmedExport: false, moduleLevelDirective: false, eval: false },
  transform: {
    target: 'es2022',
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
      // Without EXPO_PUBLIC_API_URL, the app asks the server that served it.
      'process.env': '{}',
    },
  },
};

/** Writes the browser's scripts under `dir`, and describes them. */
export async function bundleApp(dir) {
  const named = 'static/[name]-[hash].js';
  const { output } = await build({
    ...WEB_SOURCE,
    input: { index: 'app/index.ts' },
    platform: 'browser',
    preserveEntrySignatures: false,
    output: { dir, entryFileNames: named, chunkFileNames: named, minify: true },
  });
  return output;
}
