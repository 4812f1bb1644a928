import { Flower2, Scissors, Sparkles, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './street-illustration.module.css';

const AWNING_STRIPE_COUNT = 7;
const AWNING_STRIPE_WIDTH = 18;

/** Three shop fronts between two trees. The ground is at y = 0, and y decreases upward. */
export function StreetIllustration(): ReactNode {
  return (
    <svg aria-hidden viewBox="0 -220 480 220" className={styles.street}>
      <circle cx={372} cy={-182} r={30} className={styles.sun} />
      <Tree x={22} />
      <Tree x={458} />
      <ShopFront x={52} height={156} tone="pink" icon={Sparkles} />
      <ShopFront x={180} height={200} tone="blue" icon={Scissors} />
      <ShopFront x={308} height={168} tone="violet" icon={Flower2} />
    </svg>
  );
}

interface ShopFrontProps {
  x: number;
  height: number;
  tone: 'pink' | 'blue' | 'violet';
  icon: LucideIcon;
}

function ShopFront({ x, height, tone, icon: Icon }: ShopFrontProps): ReactNode {
  const signY = -(height + 100) / 2;
  return (
    <g data-tone={tone} transform={`translate(${x})`}>
      <rect y={-height} width={120} height={height} className={styles.wall} />
      <rect
        x={-3}
        y={-height - 6}
        width={126}
        height={8}
        rx={4}
        className={styles.accent}
      />
      <circle cx={60} cy={signY} r={20} className={styles.pane} />
      <Icon x={48} y={signY - 12} className={styles.sign} />
      <rect
        x={12}
        y={-64}
        width={54}
        height={44}
        rx={5}
        className={styles.pane}
      />
      <path
        d="M22-20v-16h3v-6h4v6h3v16zm14 0v-22h8v22zm12 0v-10h10v10z"
        className={styles.wall}
      />
      <rect
        x={9}
        y={-21}
        width={60}
        height={5}
        rx={2.5}
        className={styles.accent}
      />
      <path d="M78 0v-49a15 15 0 0 1 30 0V0z" className={styles.accent} />
      <path d="M84-34v-15a9 9 0 0 1 18 0v15z" className={styles.pane} />
      {Array.from({ length: AWNING_STRIPE_COUNT }, (_, index) => (
        <path
          key={index}
          d={`M${index * AWNING_STRIPE_WIDTH - 3}-100v18a9 9 0 0 0 ${AWNING_STRIPE_WIDTH} 0v-18z`}
          className={index % 2 === 0 ? styles.accent : styles.pane}
        />
      ))}
    </g>
  );
}

function Tree({ x }: { x: number }): ReactNode {
  return (
    <g data-tone="success" transform={`translate(${x})`}>
      <rect
        x={-20}
        y={-96}
        width={40}
        height={70}
        rx={20}
        className={styles.foliage}
      />
      <path d="M0 0v-68m0 26 9-10m-9-2-8-8" className={styles.trunk} />
    </g>
  );
}
