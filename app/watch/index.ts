import '~/entry/watch';
