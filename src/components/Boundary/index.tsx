import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { BrokenRow } from "./BrokenRow";
import { BrokenScreen } from "./BrokenScreen";
import { PlainChart } from "./PlainChart";

/** A navigator's `screenLayout`. A screen that fails to draw says so, and the others work on. */
export function screenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>;
}

interface ChartBoundaryProps {
  /** The song's text. Another text is tried afresh. */
  body: string;
  children: ReactNode;
}

/** A chart that cannot be drawn shows its plain text. */
export function ChartBoundary({ body, children }: ChartBoundaryProps): ReactElement {
  return (
    <ErrorBoundary resetKeys={[body]} fallback={<PlainChart body={body} />}>
      {children}
    </ErrorBoundary>
  );
}

interface RowBoundaryProps {
  /** What the row shows. Another record is tried afresh. */
  record: unknown;
  title: string;
  /** Leads to where the record can be mended or deleted. */
  onPress: () => void;
  children: ReactNode;
}

/** A row that cannot be drawn keeps its title, and costs the list nothing else. */
export function RowBoundary({ record, children, ...row }: RowBoundaryProps): ReactElement {
  return (
    <ErrorBoundary resetKeys={[record]} fallback={<BrokenRow {...row} />}>
      {children}
    </ErrorBoundary>
  );
}
