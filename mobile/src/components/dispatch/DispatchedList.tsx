import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dispatchedQuery } from '@/api/endpoints/purchases';
import { PagedList } from '@/components/shared/PagedList';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { formatWhen } from '@/utils/dates';
import { ConsignmentFacts } from './ConsignmentFacts';

export function DispatchedList() {
  const { t } = useTranslation('purchases');
  return (
    <PagedList
      query={useInfiniteQuery(dispatchedQuery)}
      empty={{ icon: 'truck', title: t('dispatch.noneYet'), message: t('dispatch.noneYetMessage') }}
      renderItem={(item) => (
        <Row title={item.businessName}>
          <ConsignmentFacts item={item} />
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {item.dispatchedAt && <Badge icon="clock" label={formatWhen(item.dispatchedAt)} />}
            {item.vehicleNo && <Badge icon="truck" label={item.vehicleNo} />}
          </View>
        </Row>
      )}
    />
  );
}
