import type { ReactNode } from 'react';

import { useCatalogue } from '../../hooks/useCatalogue';
import { usePrerequisiteOpener } from '../../hooks/useDependentGuide';
import { strings } from '../../i18n/en';
import type { GuideSummary } from '../../types/api';
import { ActionButton } from '../common/ActionButton';
import { IconText } from '../common/IconText';
import { SurfacePanel } from '../common/SurfacePanel';

interface PrerequisitesPanelProps {
  guide: GuideSummary;
  prerequisiteGuideIds: string[];
}

export function PrerequisitesPanel({
  guide: { id, prerequisites },
  prerequisiteGuideIds,
}: PrerequisitesPanelProps): ReactNode {
  const openPrerequisite = usePrerequisiteOpener(id);
  const { guideEntriesById, appliesToPhone } = useCatalogue();
  const guides = prerequisiteGuideIds
    .flatMap((guideId) => guideEntriesById.get(guideId)?.guide ?? [])
    .filter(appliesToPhone);
  if (prerequisites.length === 0 && guides.length === 0) {
    return null;
  }
  return (
    <SurfacePanel title={strings.overview.prerequisites}>
      {prerequisites.map((prerequisite) => (
        <IconText key={prerequisite} icon="checkmark-circle-outline" text={prerequisite} />
      ))}
      {guides.map((guide) => (
        <ActionButton
          key={guide.id}
          label={strings.overview.showPrerequisite(guide.title)}
          onPress={() => openPrerequisite(guide)}
        />
      ))}
    </SurfacePanel>
  );
}
