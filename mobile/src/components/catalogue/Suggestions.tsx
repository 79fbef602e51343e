import { matchKey } from '@fruit-auction/contract';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';

const MOST_SHOWN = 8;

interface SuggestionsProps {
  names: readonly string[] | undefined;
  typed: string;
  onPick: (name: string) => void;
}

/** Names already in use that hold what was typed, to go under a text field. */
export function Suggestions({ names = [], typed, onPick }: SuggestionsProps) {
  const matching = names.filter(
    (name) => name !== typed && matchKey(name).includes(matchKey(typed)),
  );
  if (matching.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {matching.slice(0, MOST_SHOWN).map((name) => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </View>
  );
}
