import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
    name: 'notifications',
    initialState: { isPermissionRefused: false },
    reducers: {
        permissionChecked(state, action: PayloadAction<{ isRefused: boolean }>) {
            state.isPermissionRefused = action.payload.isRefused;
        },
    },
    selectors: {
        selectIsPermissionRefused: (state) => state.isPermissionRefused,
    },
});

export const { permissionChecked } = notificationsSlice.actions;
export const { selectIsPermissionRefused } = notificationsSlice.selectors;
