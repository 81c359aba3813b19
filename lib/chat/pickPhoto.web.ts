import { pickFiles } from '../files/pickFile';

export const pickPhoto = () => pickFiles({ types: ['image/*'] });
