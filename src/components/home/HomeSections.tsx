import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useMemberGuideLists } from '../../hooks/useMemberGuides';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { spacing } from '../../theme';
import { OrganisationCard } from '../catalogue/OrganisationCard';
import { TopicGrid } from '../catalogue/TopicGrid';
import { ActionButton, type ActionButtonProps } from '../common/ActionButton';
import { SectionTitle } from '../common/SectionTitle';
import { InProgressCard, SavedGuideCard } from '../guide/MemberGuideCards';

const MAX_ORGANISATION_COUNT = 8;

interface MemberSectionTitleProps {
  title: string;
  /** Omitted if the list has nothing more to show. */
  button?: Pick<ActionButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

function MemberSectionTitle({ title, button }: MemberSectionTitleProps): ReactNode {
  const { isStacked } = useTextScale();
  return (
    <View style={[styles.titleGroup, !isStacked && styles.titleRow]}>
      <View style={!isStacked && styles.title}>
        <SectionTitle title={title} />
      </View>
      {button && (
        <ActionButton variant="pill" icon="chevron-forward" iconPosition="end" {...button} />
      )}
    </View>
  );
}

/** Shows one guide of each list, so that the topics start within the first screenful. */
function MemberSections(): ReactNode {
  const navigation = useAppNavigation();
  const { unfinishedRecords, savedGuides } = useMemberGuideLists();
  const [latestProgress] = unfinishedRecords;
  const [latestSavedGuide] = savedGuides;
  const { showAll, edit, showAllInProgress, editInProgress, showAllSaved } = strings.home;

  const inProgressButton = {
    label: unfinishedRecords.length > 1 ? showAll : edit,
    'aria-label':
      unfinishedRecords.length > 1 ? showAllInProgress(unfinishedRecords.length) : editInProgress,
    onPress: () => navigation.navigate('InProgressGuides'),
  };
  const savedButton = {
    label: showAll,
    'aria-label': showAllSaved(savedGuides.length),
    onPress: () => navigation.navigate('SavedGuides'),
  };

  return (
    <>
      {latestProgress && (
        <>
          <MemberSectionTitle title={strings.home.inProgress} button={inProgressButton} />
          <InProgressCard record={latestProgress} />
        </>
      )}
      {latestSavedGuide && (
        <>
          <MemberSectionTitle
            title={strings.home.saved}
            button={savedGuides.length > 1 ? savedButton : undefined}
          />
          <SavedGuideCard record={latestSavedGuide} />
        </>
      )}
    </>
  );
}

function OrganisationSection(): ReactNode {
  const navigation = useAppNavigation();
  const { organisationEntries } = useCatalogue();
  const largestEntries = organisationEntries
    .filter((entry) => !entry.isForOtherPhone)
    .sort((first, second) => second.guides.length - first.guides.length)
    .slice(0, MAX_ORGANISATION_COUNT);

  return (
    <>
      <SectionTitle title={strings.home.organisations} />
      {largestEntries.map((entry) => (
        <OrganisationCard key={entry.organisation.id} {...entry} />
      ))}
      {organisationEntries.length > largestEntries.length && (
        <ActionButton
          label={strings.home.showAllOrganisations(organisationEntries.length)}
          onPress={() => navigation.navigate('AllOrganisations')}
        />
      )}
    </>
  );
}

export function HomeSections(): ReactNode {
  return (
    <>
      <MemberSections />
      <TopicGrid />
      <OrganisationSection />
    </>
  );
}

const styles = StyleSheet.create({
  titleGroup: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
