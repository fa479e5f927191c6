import type {ReactNode} from 'react';

interface CardProps {
  title: string;
  description?: string;
  children?: ReactNode;
}

export function Card({title, description, children}: CardProps) {
  return (
    <section className="card" aria-label={title}>
      <div>
        <h3>{title}</h3>
        {description && <p className="muted">{description}</p>}
      </div>
      {children}
    </section>
  );
}
