import { PageFan } from '../../components/PageFan';
import { isNearlyEmpty } from '../../cv/sampleContent';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import type { TemplateId } from '../../generated';
import { useAppSelector } from '../../store/hooks';
import { usePhotoUri } from '../../store/usePhotoUri';

const FREE_FAN_IDS = ['classic', 'modern', 'nordic'] as const;
const PREMIUM_FAN_IDS = ['editorial', 'luxe', 'creative'] as const;

/** Puts a premium `currentId` in the centre, without showing any template twice. */
function getPremiumFanIds(currentId: TemplateId | undefined) {
  if (currentId === undefined || !TEMPLATE_CATALOG[currentId].isPremium) {
    return PREMIUM_FAN_IDS;
  }
  const [leftId, centreId, rightId] = PREMIUM_FAN_IDS;
  return [
    leftId === currentId ? centreId : leftId,
    currentId,
    rightId === currentId ? centreId : rightId,
  ] as const;
}

/** The user's own draft in three templates of `tier`, when a draft with content is open. */
export function PaywallFan({ tier, height }: { tier: 'free' | 'pro'; height: number }) {
  const draftCv = useAppSelector(state => state.draft?.cv);
  const cv = draftCv && !isNearlyEmpty(draftCv) ? draftCv : undefined;
  const photoUri = usePhotoUri(cv?.photoKey ?? null);
  const templateIds = tier === 'free' ? FREE_FAN_IDS : getPremiumFanIds(draftCv?.templateId);
  return <PageFan templateIds={templateIds} height={height} cv={cv} photoUri={photoUri} />;
}
