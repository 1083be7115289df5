import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from './Badge';

export const CONTENT_TYPES = {
  job: { label: 'Job', tone: 'accent', icon: 'briefcase' },
  interview: { label: 'Interview', tone: 'video', icon: 'play' },
  blog: { label: 'Blog', tone: 'success', icon: 'create' },
  news: { label: 'Article', tone: 'warning', icon: 'newspaper' },
} satisfies Record<string, BadgeProps>;

interface ContentTypeBadgeProps extends Pick<BadgeProps, 'style'> {
  itemType: keyof typeof CONTENT_TYPES;
}

export function ContentTypeBadge({ itemType, style }: ContentTypeBadgeProps): ReactElement {
  return <Badge {...CONTENT_TYPES[itemType]} style={style} />;
}
