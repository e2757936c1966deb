const { json } = require("node:stream/consumers");
const { chromium } = require("@playwright/test");
const { findChromium } = require("./findChromium.js");

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const POINTS_PER_INCH = 72;

const inches = (points) => `${points / POINTS_PER_INCH}in`;

async function print({ html, widthPt, heightPt, marginPt }) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const margin = inches(marginPt);
    return await page.pdf({
      width: inches(widthPt),
      height: inches(heightPt),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function answerWithPdf(request, response) {
  // A page from another site cannot send this content type without leave, which it is never given.
  const isJson = request.headers["content-type"] === "application/json";
  if (!isJson || !LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) {
    return response.writeHead(403).end("Only the preview on this computer may print.");
  }
  try {
    const pdf = await print(await json(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    console.error(`Printing failed: ${error.message}`);
    response.writeHead(500).end(error.message);
  }
}

/** Adds `/print` to Metro's server, since a page cannot make a PDF by itself. */
function withPrinting(metro) {
  return (request, response, next) =>
    request.url === "/print" ? answerWithPdf(request, response) : metro(request, response, next);
}

module.exports = { withPrinting };
