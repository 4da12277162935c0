import type { PrintJob } from './print.native';

const FRAME_ID = 'print-frame';

export async function sharePdf({ html, name }: PrintJob) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name });
  // No scripts may run in it; the same origin lets us ask it to print.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;

  // The page's title becomes the name of the saved PDF.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
}
