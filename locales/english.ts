import apps from './en/apps.json';
import archive from './en/archive.json';
import backups from './en/backups.json';
import common from './en/common.json';
import jobs from './en/jobs.json';
import risk from './en/risk.json';
import settings from './en/settings.json';

export const en = { ...common, ...apps, ...risk, ...jobs, ...backups, ...archive, ...settings };
