import { connectChatServer } from '../models/chat-server';
import { CACHE_DIRECTORY, loadEmbedded, type LoadOptions } from '../models/embedded';
import { cachedCalibration, calibrate, SPOKEN } from './calibration';
import type { Grader } from './judge';
import { editingOf, readingOf, REMARK_READING } from './prompts';

export interface ModelSettings {
  model?: string | undefined;
  modelUrl?: string | undefined;
  modelName?: string | undefined;
  modelKey?: string | undefined;
}

export async function loadGrader(settings: ModelSettings, options: LoadOptions): Promise<Grader> {
  const { model, modelUrl, modelName, modelKey } = settings;
  if (modelUrl)
    return {
      engine: connectChatServer({ url: modelUrl, name: modelName, key: modelKey }),
      calibration: SPOKEN,
    };

  const engine = await loadEmbedded(model, options);
  try {
    const calibration = await cachedCalibration(CACHE_DIRECTORY, engine.modelId, () => {
      options.report('Calibrating the model. This happens once, and takes a few minutes without a GPU.');
      options.onStatus('Loading the model: calibrating it, once.');
      return calibrate(engine, options.signal);
    });
    // Reads the prompts' fixed openings now, so that the first review does not pay for them.
    for (const reading of [REMARK_READING, editingOf(['A']), readingOf('', [])])
      await engine.ask(reading, [], options.signal);
    return { engine, calibration };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
