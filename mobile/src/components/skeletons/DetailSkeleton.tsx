import { View } from 'react-native';
import { Bone, Skeleton } from '@/components/ui/Skeleton';

export function DetailSkeleton({ photo = false }: { photo?: boolean }) {
  return (
    <Skeleton>
      {photo && <Bone className="h-56 w-full" />}
      <View className="gap-4 p-gutter">
        <Bone className="h-4 w-1/3" />
        <Bone className="h-12 w-2/3" />
        <Bone className="h-20 w-full" />
        <Bone className="h-4 w-full" />
        <Bone className="h-4 w-1/2" />
      </View>
    </Skeleton>
  );
}
