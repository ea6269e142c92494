import { i18n } from "@lingui/core";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/theme/classes";
import { Text } from "./text";

interface Props {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: Props) {
  return (
    <View className={cn("gap-3 rounded-lg border border-border bg-card p-3.5", className)}>
      {children}
    </View>
  );
}

/** Rows in one card, with hairlines between them. */
export function Group({ children, className }: Props) {
  return (
    <Card className={cn("gap-0 overflow-hidden p-0", className)}>
      {Children.toArray(children).map((child, position) => (
        <Fragment key={isValidElement(child) ? child.key : String(child)}>
          {position > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

interface SectionProps {
  title: string;
  count?: number;
  action?: ReactNode;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, count, action, children, className }: SectionProps) {
  return (
    <View className={cn("gap-2", className)}>
      <View className="min-h-7 flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
        {count ? <Text variant="support">{i18n.number(count)}</Text> : null}
        {action && <View className="-my-2 ml-auto flex-row">{action}</View>}
      </View>
      {children}
    </View>
  );
}
