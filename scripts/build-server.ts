import { build } from 'esbuild';
import manifest from '../package.json';

/** Bundles each entry with the shared package into `outdir`. Dependencies stay in node_modules. */
export async function buildServer(entryPoints: Record<string, string>, outdir: string): Promise<void> {
  await build({
    entryPoints,
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}
