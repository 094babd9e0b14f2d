import { type ServerOptions, startServer } from './server';
import { readSettings, type Settings } from './settings';
import { StartupError } from './startup-error';

type Setup = (settings: Settings) => Pick<ServerOptions, 'preview' | 'coach' | 'coachFor'>;

/** Runs a server as this process's one job, until SIGINT or SIGTERM. */
export async function serve(setUp: Setup, env = process.env): Promise<void> {
  try {
    const settings = readSettings(env);
    const parts = setUp(settings);
    const server = await startServer({ ...parts, settings });

    // npm passes on the Ctrl-C that the terminal has already sent, so a signal often comes twice.
    const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    const mode = parts.preview ? ' (a preview: purchases are local and free)' : '';
    console.log(`Nursing Interview Practice is at ${server.url}${mode}`);
    await stopped;

    console.log('Stopping once the reviews under way have finished.');
    await server.close();
    await parts.coach.close();
    process.exit(0);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
