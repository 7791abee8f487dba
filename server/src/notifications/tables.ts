export interface NotificationTables {
  jobs: {
    id: string;
    memberId: string;
    type: 'reminder' | 'tag' | 'alert';
    /** The id of a record or of a request. */
    reference: string;
    dueAt: Date;
    sentAt: Date | null;
  };
}
