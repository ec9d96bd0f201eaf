drop function move_saved_places cascade;
