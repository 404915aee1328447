import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import {Pressable, View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useOnForeground} from '../../hooks/session/useOnForeground';
import type {FillName} from '../../theme/colors';

interface FoldingCardProps {
  title: string;
  summary: string;
  icon: IconName;
  iconColor: FillName;
  isFinished: boolean;
  editLabel: string;
  onEdit: () => void;
  children: ReactNode;
}

/**
 * A card of Today that shows only its header once finished. It folds on request, or once the
 * athlete has left the screen or the app, so that no row moves between two taps.
 */
export function FoldingCard({
  title,
  summary,
  icon,
  iconColor,
  isFinished,
  editLabel,
  onEdit,
  children,
}: FoldingCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(!isFinished);
  if (!isFinished && !isExpanded) {
    setIsExpanded(true);
  }
  const fold = useCallback(() => setIsExpanded(false), []);
  useOnForeground(fold);
  useFocusEffect(useCallback(() => fold, [fold]));

  return (
    <Card aria-label={title}>
      <View className="flex-row items-center">
        <View className="flex-1">
          {isFinished ? (
            <Pressable
              role="button"
              aria-label={`${title}, ${summary}`}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              className="flex-row items-center active:opacity-60">
              <View className="flex-1">
                <CardHeader title={title} subtitle={summary} icon="success" iconColor="lime" />
              </View>
              <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="secondary" />
            </Pressable>
          ) : (
            <CardHeader title={title} subtitle={summary} icon={icon} iconColor={iconColor} />
          )}
        </View>
        <IconButton
          icon="edit"
          color="secondary"
          label={editLabel}
          onPress={onEdit}
          className="-mr-2"
        />
      </View>
      {isExpanded && children}
    </Card>
  );
}
