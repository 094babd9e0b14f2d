import { serve } from './serve';
import { openCoach } from './services/coach/open';

await serve((settings) => ({ preview: true, coach: openCoach(settings.model, console.log) }));
