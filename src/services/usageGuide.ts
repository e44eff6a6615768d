import type {SystemModule} from '@/native/SystemModule';
import type {Language} from '@/types/settings';

export type OpenGuideResult = 'opened' | 'offline' | 'failed';

export async function openUsageGuide(
  system: SystemModule,
  guideUrl: string,
  language: Language,
): Promise<OpenGuideResult> {
  try {
    // The system opens a URL successfully while offline, so the connection is checked first.
    if (!(await system.isOnline())) {
      return 'offline';
    }
    await system.openUrl(`${guideUrl.replace(/\/$/, '')}/${language}/index.html`);
    return 'opened';
  } catch {
    return 'failed';
  }
}
