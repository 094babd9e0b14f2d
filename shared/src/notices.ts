export interface Notice {
  id: 'disclaimer' | 'privacy' | 'ai';
  title: string;
  body: string;
}

/** Who grades. `modelProvider` is the setting MODEL_PROVIDER, which the server and the app's build both read. */
export function nameGrader(modelProvider?: string): string {
  return modelProvider ? `a third party’s AI service (${modelProvider})` : 'an AI service';
}

/** What every user acknowledges. The app shows it offline and the server publishes it. */
export const noticesFor = (modelProvider?: string): Notice[] => [
  {
    id: 'disclaimer',
    title: 'For practice only',
    body: 'This app is educational. It is not medical, clinical, legal or employment advice. Its examples were written by AI and no nurse has reviewed them.',
  },
  {
    id: 'privacy',
    title: 'Keep patients out of it',
    body: 'Never enter anything that could identify a patient, or confidential clinical information: no names, dates, room or record numbers.',
  },
  {
    id: 'ai',
    title: 'An AI grades your answers',
    body: `An answer that you submit goes to ${nameGrader(modelProvider)} for grading, and the AI can be wrong. Everything else that you write stays on this device unless you share it.`,
  },
];
