#!/usr/bin/env node
import { serve } from './serve';
import { openCoach } from './services/coach/open';

await serve((settings) => ({ preview: false, coach: openCoach(settings.model, console.log) }));
