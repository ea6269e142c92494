/** The number that tells equal names apart, and a file's extension. */
const ENDING = /( \(\d{1,5}\))?(\.\w{1,5})?$/;

/** A name on one line, which keeps its ending when it is cut. */
export function ShortName({ name }: { name: string }) {
  const cut = name.search(ENDING);
  return (
    <span class="short-name">
      <span class="clip">{name.slice(0, cut)}</span>
      {name.slice(cut)}
    </span>
  );
}
