// projects/<project>/<id>.ply, or projects/<project>/<id>/Kitchen.pdf where the name is for people to read.

/** For work in progress. It is emptied at every launch. */
export const SCRATCH_FOLDER = "scratch";

export const projectFolder = (projectId) => `projects/${projectId}`;

/** What to delete to be rid of a stored file: the file, or the folder that it has to itself. */
export const entryOf = (path) => path.split("/").slice(0, 3).join("/");
