import type { AnyObjectSchema } from 'yup';
import { updatedAt } from '../../utils/model/eventSchemas';
import { id } from '../../utils/model/fields';

export const creationSchema = (record: AnyObjectSchema): AnyObjectSchema => record.shape({ id: id('id') });

export const changeSchema = (record: AnyObjectSchema): AnyObjectSchema =>
  record.partial().shape({ updatedAt: updatedAt() });
