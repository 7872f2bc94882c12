import type { SqlConnection } from '@/db/database';
import type { Services } from '@/services/types';

/** Replaces the result of each query that reads records, so that the app still launches. */
function replaceRecordReads(services: Services, read: () => Promise<never>): Services {
  const openSqlConnection = async (): Promise<SqlConnection> => {
    const connection = await services.openSqlConnection();
    return {
      execAsync: (sql) => connection.execAsync(sql),
      runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
      getAllAsync: (sql, parameters) =>
        sql.includes('FROM records') ? read() : connection.getAllAsync(sql, parameters),
    };
  };
  return { ...services, openSqlConnection };
}

/** Produces the states that last for a whole run of the app. */
export function injectFault(services: Services, fault: string | null): Services {
  switch (fault) {
    case 'noEstimationUrl':
      return { ...services, estimationClient: null };
    case 'launch':
      return {
        ...services,
        openSqlConnection: () => Promise.reject(new Error('file is not a database')),
      };
    case 'read':
      return replaceRecordReads(services, () => Promise.reject(new Error('disk I/O error')));
    case 'stall':
      return replaceRecordReads(services, () => new Promise(() => undefined));
    default:
      return services;
  }
}
