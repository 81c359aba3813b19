// On phones the pages live in a web view, so all that passes between them and the app is plain data.

export type Problem = 'password' | 'damaged' | 'image' | 'viewer';

export interface Position {
  page: number;
  pages: number;
  zoom: number;
}

export interface Move {
  page?: number;
  zoom?: number;
}

export type ReadPart = (start: number, end: number) => Promise<string>;
