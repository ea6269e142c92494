import { useEffect, useRef, useState } from "preact/hooks";

export function useInSight<Target extends Element>() {
  const ref = useRef<Target>(null);
  const [isInSight, setInSight] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setInSight(entries.at(-1)?.isIntersecting ?? false),
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);
  return [ref, isInSight] as const;
}
