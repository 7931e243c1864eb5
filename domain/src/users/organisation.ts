import { z } from 'zod';
import { nameSchema } from '../validation/fields';

export type Organisation = {
  id: string;
  name: string;
  createdAt: string;
};

export const organisationInputSchema = z.object({ name: nameSchema });
