import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { usePalette, type Palette } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];
type IconProps = { name: IconName; tone?: keyof Palette; size?: number };

export function Icon({ name, tone = 'text', size = 20 }: IconProps) {
  return <Ionicons aria-hidden color={usePalette()[tone]} name={name} size={size} />;
}
