fn main() {
    // `include_dir!` does not detect a file that is added to or removed from the directory.
    println!("cargo::rerun-if-changed=catalogue");
}
