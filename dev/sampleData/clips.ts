import type { Services } from '@/services';

export async function addSampleClips(_services: Services, _clipCount: number) {}
