import type { FileStore } from '@/services/fileStore';

export const browserFileStore = {} as FileStore;
