import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { IconText } from '../common/IconText';
import { SurfacePanel } from '../common/SurfacePanel';

interface PrerequisitesPanelProps {
  prerequisites: string[];
  prerequisiteGuideIds: string[];
}

export function PrerequisitesPanel({
  prerequisites,
  prerequisiteGuideIds,
}: PrerequisitesPanelProps): ReactNode {
  const navigation = useAppNavigation();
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
      {guides.map(({ slug, title }) => (
        <ActionButton
          key={slug}
          label={strings.overview.showPrerequisite(title)}
          onPress={() => navigation.push('GuideOverview', { slug })}
        />
      ))}
    </SurfacePanel>
  );
}
