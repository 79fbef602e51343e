import { grades, sizes, type GuideEntry } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { guideQuery } from '@/api/endpoints/explore';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useExploreFilters } from '@/hooks/useExploreFilters';
import { usePreferences } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { classes } from '@/utils/classes';
import { exploreHref } from '@/utils/exploreFilters';
import { entryName, shownWording } from '@/utils/guideWording';
import { GradeSamples } from './GradeSamples';

export function GradeGuideScreen() {
  const { t } = useTranslation('explore');
  const [{ fruit = '', grade = [], size = [] }] = useExploreFilters();
  const language = usePreferences((preferences) => preferences.language);
  const query = useQuery({ ...guideQuery(fruit), enabled: fruit !== '' });
  const isAdmin = useUser().role === 'admin';
  if (!fruit) return <Redirect href="/" />;

  const asked: GuideEntry[] = [...grade, ...size];
  const edit = () => router.push(exploreHref('/admin/grade-guide', { fruit }));
  return (
    <Screen
      title={t('guide.title')}
      eyebrow={fruit}
      layout="bleed"
      actions={isAdmin && <IconButton icon="edit-2" label={t('guide.edit')} onPress={edit} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(guide) => {
          const wording = shownWording(guide, language);
          const rowOf = (entry: GuideEntry) => (
            <Entry key={entry} entry={entry} text={wording[entry]} asked={asked.includes(entry)} />
          );
          return (
            <View className="gap-6">
              <Text tone="muted" className="px-gutter">
                {t('guide.ownGuide')}
              </Text>
              <GradeSamples samples={guide.samples} />
              <Section bleed title={t('guide.grades')}>
                {grades.map(rowOf)}
              </Section>
              <Section bleed title={t('guide.sizes')}>
                {sizes.map(rowOf)}
              </Section>
            </View>
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** The entry that the reader's badge named is inverted. */
function Entry({ entry, text, asked }: { entry: GuideEntry; text: string; asked: boolean }) {
  const letter = (
    <View
      aria-hidden
      className={classes(
        'h-12 w-12 items-center justify-center self-start',
        asked ? 'bg-primary' : 'bg-muted',
      )}
    >
      <Text variant="figure" tone={asked ? 'inverse' : 'neutral'}>
        {entry === 'rejected' ? '×' : entry}
      </Text>
    </View>
  );
  return (
    <Row title={entryName(entry)} leading={letter}>
      <Text tone={asked ? 'neutral' : 'muted'}>{text}</Text>
    </Row>
  );
}
