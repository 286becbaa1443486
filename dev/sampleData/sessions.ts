import type { Services } from '@/services';

export async function addSampleSessions(_services: Services, _sessionCount: number) {}
