import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

afterEach(() => jest.useRealTimers());

testOnPlatforms(
  'renders on white paper of the given size',
  async ({phone, pdf}) => {
    const convert = jest.spyOn(phone.nativeModules.HtmlToPdf, 'convert');
    await pdf.renderPdf('<p>Report</p>', 'a4');
    expect(convert).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      padding: 40,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  },
);

testOnPlatforms('completes overlapping jobs', async ({pdf, files}) => {
  const paths = await Promise.all([
    pdf.renderPdf('first', 'a4'),
    pdf.renderPdf('second', 'letter'),
  ]);
  expect(await Promise.all(paths.map(files.readText))).toEqual([
    'first',
    'second',
  ]);
});

testOnPlatforms('rejects when the disk is full', async ({phone, pdf}) => {
  phone.fileSystem.freeByteCount = 0;
  await expect(pdf.renderPdf('report', 'a4')).rejects.toThrow(
    /ENOSPC|No such file/,
  );
});

testOnPlatforms('rejects an empty file', async ({pdf}) => {
  await expect(pdf.renderPdf('', 'a4')).rejects.toThrow('is empty');
});

testOnPlatforms(
  'times out a stalled job and runs the next',
  async ({phone, pdf, files}) => {
    jest.useFakeTimers({doNotFake: ['setImmediate', 'clearImmediate']});
    jest
      .spyOn(phone.nativeModules.HtmlToPdf, 'convert')
      .mockReturnValueOnce(new Promise(() => {}));
    const jobs = Promise.allSettled([
      pdf.renderPdf('stalled', 'a4'),
      pdf.renderPdf('next', 'a4'),
    ]);
    await jest.advanceTimersByTimeAsync(45_000);
    const [stalledJob, nextJob] = await jobs;
    expect(stalledJob.reason.message).toBe('PDF rendering exceeded 45000 ms.');
    expect(await files.readText(nextJob.value)).toBe('next');
  },
);
