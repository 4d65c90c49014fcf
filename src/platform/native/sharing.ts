import Share from 'react-native-share';

import type {Sharing} from '../sharing';

export const sharing: Sharing = {
  async shareFile({uri, fileName, mimeType}) {
    await Share.open({
      url: uri,
      type: mimeType,
      subject: fileName,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
