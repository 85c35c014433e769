const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, which stays until the next call because `print` may return early. */
export function printHtml(html: string, title: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = title;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  frame.srcdoc = html;

  return new Promise(resolve => {
    frame.onload = async () => {
      await frame.contentDocument?.fonts.ready;
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
