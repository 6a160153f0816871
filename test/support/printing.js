/** Presses the button `name` in `page`, and returns a new page with the HTML that printHtml would have printed. */
export const capturePrintout = async (page, name) => {
  await page.evaluate(() => {
    const appendElement = document.body.append.bind(document.body);
    document.body.append = (element) => {
      if (element.srcdoc) window.printedHtml = element.srcdoc;
      else appendElement(element);
    };
  });
  await page.getByRole("button", { name, exact: true }).click();
  const html = await page.waitForFunction(() => window.printedHtml);
  const printout = await page.context().newPage();
  await printout.setContent(await html.jsonValue());
  return printout;
};
