import {randomUUID} from 'node:crypto';

/** The "PDF" that it writes is the HTML itself. */
export const createHtmlToPdfModule = phone => {
  let currentJob;

  const finishJob = ({html, resolve, reject}) => {
    currentJob = undefined;
    const filePath = `${phone.directories.temporary}/${randomUUID()}.pdf`;
    try {
      phone.fileSystem.putFile(filePath, html);
    } catch (error) {
      // iOS ignores the result of the write.
      if (!phone.isIos) {
        reject(error);
        return;
      }
    }
    resolve({filePath});
  };

  return {
    convert: ({html}) =>
      new Promise((resolve, reject) => {
        if (currentJob && !phone.isIos) {
          throw new Error('Another PDF conversion is currently in progress');
        }
        // iOS replaces a running job, whose promise then never settles.
        clearImmediate(currentJob);
        currentJob = setImmediate(() => finishJob({html, resolve, reject}));
      }),
  };
};
