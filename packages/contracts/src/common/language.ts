import { z } from 'zod';

export const languageSchema = z.enum(['en', 'zh', 'ms']);
export type Language = z.infer<typeof languageSchema>;
