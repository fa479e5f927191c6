import {AppText} from './AppText';

interface SectionTitleProps {
  title: string;
  className?: string;
}

export function SectionTitle({title, className = ''}: SectionTitleProps) {
  return (
    <AppText
      role="heading"
      weight="medium"
      className={`px-3 pt-2 ${className}`}>
      {title}
    </AppText>
  );
}
