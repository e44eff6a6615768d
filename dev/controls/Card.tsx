import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

interface CardProps extends PropsWithChildren {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  isWide?: boolean;
}

export function Card({title, accessory, isWide = false, children}: CardProps): ReactElement {
  return (
    <section className="rig-card" data-wide={isWide}>
      <div className="rig-row">
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
