import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/jobMain.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Workspaces are TypeScript and must be bundled. npm packages stay external: some read their own data files.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@cornerpost/')),
});
