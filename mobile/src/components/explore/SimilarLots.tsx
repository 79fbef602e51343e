import type { Lot } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { similarLotsQuery } from '@/api/endpoints/explore';
import { LotCard } from '@/components/catalogue/LotCard';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { compareHref } from '@/stores/comparison';

/** An aside to the lot, so it takes no room until there is something to show. */
export function SimilarLots({ lot }: { lot: Lot }) {
  const { t } = useTranslation('explore');
  const similar = useQuery(similarLotsQuery(lot.id)).data?.items;
  if (!similar?.length) return null;
  return (
    <Section title={t('similar')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-3 px-gutter"
      >
        {similar.map((other) => (
          <View key={other.id} className="w-64">
            <LotCard
              lot={other}
              showOrigin
              footer={
                <Button
                  label={t('compare.title')}
                  accessibilityLabel={t('compare.with', { number: other.lotNo })}
                  icon="columns"
                  variant="secondary"
                  size="small"
                  className="mt-2"
                  onPress={() => router.push(compareHref([lot, other]))}
                />
              }
            />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}
