/**
 * Keeps the app, and the field that is being typed in, above the on-screen keyboard. Chrome shrinks
 * the page for it. Safari lays it over the page, and only says which part is still visible.
 */
export function makeRoomForKeyboard(): void {
  const app = document.getElementById("root");
  const visible = visualViewport;
  if (!app || !visible) return;
  const fit = (): void => {
    const covered = visible.scale < 1.01 && visible.height < document.body.clientHeight - 1;
    app.style.top = covered ? `${visible.offsetTop}px` : "";
    app.style.height = covered ? `${visible.height}px` : "";
  };
  visible.addEventListener("resize", fit);
  visible.addEventListener("scroll", fit);

  // A sheet follows the new height some frames later, so each box around the field is watched.
  const boxes = new ResizeObserver(() =>
    document.activeElement?.scrollIntoView({ block: "nearest" }),
  );
  addEventListener("focusout", () => boxes.disconnect());
  visible.addEventListener("resize", () => {
    const field = document.querySelector("input:focus, textarea:focus");
    for (let box = field?.parentElement; box; box = box.parentElement) boxes.observe(box);
  });
}
