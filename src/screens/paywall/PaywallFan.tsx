import { useWindowDimensions } from 'react-native';
import { PageFan } from '../../components/PageFan';
import { isNearlyEmpty } from '../../cv/sampleContent';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import type { TemplateId } from '../../generated';
import { useAppSelector } from '../../store/hooks';
import { usePhotoUri } from '../../store/usePhotoUri';

export const MAX_FAN_HEIGHT = 280;
const WINDOW_HEIGHT_RATIO = 0.3;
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

interface PaywallFanProps {
  tier: 'free' | 'pro';
  /** Defaults to a share of the window's height. */
  height?: number;
}

/** The user's own draft in three templates of `tier`, when a draft with content is open. */
export function PaywallFan({ tier, height }: PaywallFanProps) {
  const defaultHeight = Math.min(
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO,
    MAX_FAN_HEIGHT,
  );
  const draftCv = useAppSelector(state => state.draft?.cv);
  const cv = draftCv && !isNearlyEmpty(draftCv) ? draftCv : undefined;
  const photoUri = usePhotoUri(cv?.photoKey ?? null);
  const templateIds = tier === 'free' ? FREE_FAN_IDS : getPremiumFanIds(draftCv?.templateId);
  return (
    <PageFan
      templateIds={templateIds}
      height={height ?? defaultHeight}
      cv={cv}
      photoUri={photoUri}
    />
  );
}
