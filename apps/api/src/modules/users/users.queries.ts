export const USER_COLUMNS = ['id', 'name', 'email', 'role', 'customer_id', 'active', 'joined_at'] as const;
