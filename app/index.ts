import '~/entry';
